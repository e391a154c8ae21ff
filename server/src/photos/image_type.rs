/// Identifies an image by its file signature. SVG is excluded, since it can contain scripts.
pub fn detect_content_type(bytes: &[u8]) -> Option<&'static str> {
    let has_signature = |offset: usize, signature: &[u8]| {
        bytes
            .get(offset..)
            .is_some_and(|tail| tail.starts_with(signature))
    };
    if has_signature(0, b"\xFF\xD8\xFF") {
        Some("image/jpeg")
    } else if has_signature(0, b"\x89PNG\r\n\x1A\n") {
        Some("image/png")
    } else if has_signature(0, b"RIFF") && has_signature(8, b"WEBP") {
        Some("image/webp")
    } else {
        None
    }
}
