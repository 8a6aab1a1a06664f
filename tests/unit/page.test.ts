it.each([
    ['has no storage manager', undefined],
    ['cannot be asked to keep data', {}],
    ['refuses to keep data', { persist: () => Promise.reject(new Error('refused')) }],
])('goes on saving in a browser that %s', (_, storage) => {
    Object.defineProperty(globalThis, 'navigator', { value: { storage }, configurable: true });
    jest.isolateModules(() => {
        expect(require('@/services/browser/page.web').askToKeepData).not.toThrow();
    });
});
