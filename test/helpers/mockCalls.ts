export const listFirstArguments = (mockFunction) =>
  mockFunction.mock.calls.map(([argument]) => argument);
