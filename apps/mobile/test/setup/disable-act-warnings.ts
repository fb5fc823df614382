// Sync renders whenever a response arrives, and a virtualised list whenever its timer fires, so no
// `act` scope can enclose all updates.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
