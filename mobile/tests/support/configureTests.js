const { configure } = require('@testing-library/react-native');

configure({ asyncUtilTimeout: 30_000 });

// Real responses arrive outside act() by nature; every other error is still printed.
const printError = console.error;
console.error = (...parts) => {
  if (!String(parts[0]).includes('not wrapped in act')) printError(...parts);
};

// @gorhom/bottom-sheet asks for a native view's tag, which the test renderer does not have.
const printWarning = console.warn;
console.warn = (...parts) => {
  if (!String(parts[0]).includes('scrollable node handle')) printWarning(...parts);
};
