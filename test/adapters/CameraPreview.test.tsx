import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { CameraPreview } from '@/lib/adapters/CameraPreview';

jest.mock('expo-camera', () => {
  const { Component, createElement } = jest.requireActual('react');
  return {
    CameraView: class FakeCameraView extends Component {
      takePictureAsync = jest.fn();

      render() {
        return createElement('CameraView', this.props);
      }
    },
  };
});

const FILL = { position: 'absolute', inset: 0 };
const INVERTED_STYLES = Platform.select({
  ios: {
    container: FILL,
    children: [
      FILL,
      { ...FILL, backgroundColor: '#FFFFFF', mixBlendMode: 'difference', pointerEvents: 'none' },
    ],
  },
  android: { container: { ...FILL, filter: [{ invert: 1 }] }, children: [FILL] },
});
const NATIVE_ZOOM = Platform.select({
  ios: { oneThird: 0.167, maximum: 0.5 },
  android: { oneThird: 0.333, maximum: 1 },
});

function buildPreview(props) {
  return <CameraPreview isInverted={false} isTorchOn={false} zoom={0} {...props} />;
}

function getCamera() {
  return screen.UNSAFE_getByType(CameraView);
}

function getStyles() {
  const { props, children } = screen.toJSON();
  return {
    container: StyleSheet.flatten(props.style),
    children: children.map((child) => StyleSheet.flatten(child.props.style)),
  };
}

describe('CameraPreview', () => {
  it('inverts with a difference overlay on iOS and with a filter on Android', () => {
    render(buildPreview({ isInverted: true }));

    expect(getStyles()).toEqual(INVERTED_STYLES);
  });

  it('has no overlay or filter while Invert is off', () => {
    render(buildPreview());

    expect(getStyles()).toEqual({ container: FILL, children: [FILL] });
  });

  it('keeps the container in the native view tree', () => {
    render(buildPreview());

    expect(screen.root).toHaveProp('collapsable', false);
  });

  it('keeps the same camera when Invert is toggled', () => {
    render(buildPreview());
    const { instance } = getCamera();

    screen.rerender(buildPreview({ isInverted: true }));

    expect(getCamera().instance).toBe(instance);
  });

  it('uses the rear camera', () => {
    render(buildPreview());

    expect(getCamera().props.facing).toBe('back');
  });

  it('disables the shutter animation, during which Android cannot unmount the preview', () => {
    render(buildPreview());

    expect(getCamera().props.animateShutter).toBe(false);
  });

  it('turns the torch on', () => {
    render(buildPreview({ isTorchOn: true }));

    expect(getCamera().props.enableTorch).toBe(true);
  });

  it.each([
    [NaN, 0],
    [-1, 0],
    [0, 0],
    [1 / 3, NATIVE_ZOOM.oneThird],
    [1, NATIVE_ZOOM.maximum],
    [Infinity, NATIVE_ZOOM.maximum],
  ])('maps zoom %d to %d', (zoom, expectedZoom) => {
    render(buildPreview({ zoom }));

    expect(getCamera().props.zoom).toBeCloseTo(expectedZoom);
  });

  it.each([
    ['cameraReady', 'onReady'],
    ['mountError', 'onError'],
  ])('forwards %s to %s', (eventName, propName) => {
    const listener = jest.fn();
    render(buildPreview({ [propName]: listener }));

    fireEvent(getCamera(), eventName);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('returns a capture taken with the default options, which add no EXIF data', async () => {
    const ref = createRef();
    const photo = { uri: 'file:///a.jpg', width: 3024, height: 4032 };
    render(buildPreview({ ref }));
    const { takePictureAsync } = getCamera().instance;
    takePictureAsync.mockResolvedValue({ ...photo, format: 'jpg' });

    expect(await ref.current.capturePhoto()).toEqual(photo);
    expect(takePictureAsync).toHaveBeenCalledWith();
  });
});
