/**
 * On Hermes the global TextDecoder reads only UTF-8. fontkit constructs one for ASCII as it loads
 * and one for UTF-16 to read a font's name, so this module must be imported before it.
 */
import { TextDecoder as FullTextDecoder } from "@exodus/bytes/encoding.js";

try {
  new TextDecoder("utf-16be").decode();
} catch {
  Object.assign(globalThis, { TextDecoder: FullTextDecoder });
}
