export function expectDenied(operation) {
  return expect(operation).rejects.toMatchObject({ code: 'permission-denied' });
}
