// For Jest; Metro applies the same preset itself. With lazyImports a test loads only what it uses.
module.exports = { presets: [["babel-preset-expo", { lazyImports: true }]] };
