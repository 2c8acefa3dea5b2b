const { configure } = require('@testing-library/react-native');

configure({ asyncUtilTimeout: 30_000 });

// Real responses arrive outside act() by nature; every other error is still printed.
const printError = console.error;
console.error = (...parts) => {
  if (!String(parts[0]).includes('not wrapped in act')) printError(...parts);
};
