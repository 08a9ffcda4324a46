import { MutationObserver } from '@tanstack/react-query';

import { createQueryClient } from '@/lib/hooks/queryClient';

jest.useFakeTimers();

describe('createQueryClient', () => {
  it('runs no timer loop for a pending mutation without observers', async () => {
    const observer = new MutationObserver(createQueryClient(), {
      mutationFn: () => new Promise(() => undefined),
    });
    void observer.mutate();
    observer.reset();
    const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');

    await jest.advanceTimersByTimeAsync(500);

    expect(setTimeoutSpy).not.toHaveBeenCalled();
  });
});
