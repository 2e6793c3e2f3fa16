/**
 * What React Native and its Hermes provide, but the older command-line VM does
 * not. Add nothing that a phone lacks: the tests would then hide a crash. This
 * file is not transformed, so it is limited to the syntax that the VM parses.
 */
/* global globalThis, print */
globalThis.console = { log: print, info: print, warn: print, error: print };
globalThis.performance = { now: Date.now };

globalThis.queueMicrotask = function (callback) {
  Promise.resolve().then(callback);
};

[Array, String, Object.getPrototypeOf(Uint8Array)].forEach(function (type) {
  Object.defineProperty(type.prototype, 'at', {
    writable: true,
    configurable: true,
    value: function (index) {
      return this[index < 0 ? this.length + index : index];
    },
  });
});

globalThis.TextEncoder = function () {};
globalThis.TextEncoder.prototype.encode = function (text) {
  var byteString = unescape(encodeURIComponent(text));
  var bytes = new Uint8Array(byteString.length);
  for (var index = 0; index < bytes.length; index++) {
    bytes[index] = byteString.charCodeAt(index);
  }
  return bytes;
};

globalThis.atob = function (base64) {
  var alphabet =
    'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';
  var digits = base64.replace(/[=\s]/g, '');
  var characters = [];
  for (var bit = 0; bit + 8 <= digits.length * 6; bit += 8) {
    var index = Math.floor(bit / 6);
    var pair =
      alphabet.indexOf(digits[index]) * 64 +
      alphabet.indexOf(digits[index + 1]);
    var byte = Math.floor(pair / Math.pow(2, 4 - (bit % 6))) % 256;
    characters.push(String.fromCharCode(byte));
  }
  return characters.join('');
};
