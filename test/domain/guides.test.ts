import {
  getForwardAction,
  getGuideStep,
  listGuideSteps,
  parseGuideId,
  resolveRemovalMethod,
  TOOL_IDS,
} from '@/lib/domain/guides';

describe('listGuideSteps', () => {
  it.each(TOOL_IDS)('numbers the removal steps of %s from 1 to 5', (toolId) => {
    const removalSteps = listGuideSteps(toolId).filter((step) => step.section === 'removal');

    expect(removalSteps.map((step) => step.number)).toEqual([1, 2, 3, 4, 5]);
  });

  it.each(TOOL_IDS)('follows the removal steps of %s with the aftercare', (toolId) => {
    expect(listGuideSteps(toolId).slice(5)).toEqual(listGuideSteps('aftercare'));
  });

  it('orders the aftercare from inspecting the tick to watching the site', () => {
    expect(listGuideSteps('aftercare').map((step) => step.id)).toEqual([
      'inspect',
      'disinfect',
      'dispose',
      'checkBody',
      'markSite',
      'noteDate',
      'watch',
    ]);
  });
});

describe('getGuideStep', () => {
  it('throws when stepIndex is out of range', () => {
    expect(() => getGuideStep(listGuideSteps('aftercare'), 7)).toThrow(
      'stepIndex is 7, expected 0 to 6',
    );
  });
});

describe('getForwardAction', () => {
  it.each([
    ['next', 3],
    ['finishRemoval', 4],
    ['next', 5],
    ['recordBite', 11],
  ])('returns %s at stepIndex %i', (expectedAction, stepIndex) => {
    expect(getForwardAction(listGuideSteps('card')[stepIndex])).toBe(expectedAction);
  });
});

describe('parseGuideId', () => {
  it.each(['tweezers', 'card', 'loop', 'aftercare'])('accepts %s', (value) => {
    expect(parseGuideId(value)).toBe(value);
  });

  it.each(['fingers', 'constructor', '', undefined])('returns null for %p', (value) => {
    expect(parseGuideId(value)).toBeNull();
  });
});

describe('resolveRemovalMethod', () => {
  it('prefers the tool of the guide to requestedMethod', () => {
    expect(resolveRemovalMethod('loop', 'fingers')).toBe('loop');
  });

  it('returns requestedMethod for the aftercare guide', () => {
    expect(resolveRemovalMethod('aftercare', 'fingers')).toBe('fingers');
  });

  it.each([undefined, 'spoon'])(
    'returns unknown for aftercare when requestedMethod is %p',
    (requestedMethod) => {
      expect(resolveRemovalMethod('aftercare', requestedMethod)).toBe('unknown');
    },
  );
});
