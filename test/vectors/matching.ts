export const WEBSITE_VECTORS = [
  ["  HTTPS://WWW.Post.Example/inbox?a=1 ", "post.example"],
  ["post.example:8443", "post.example"],
  ["münchen.example", "xn--mnchen-3ya.example"],
  ["MU\u0308NCHEN.example", "xn--mnchen-3ya.example"],
  ["faß.example", "xn--fa-hia.example"],
  ["例え。テスト", "xn--r8jz45g.xn--zckzah"],
  ["مثال.example", "xn--mgbh0fb.example"],
  ["\u{1D429}ost.example", "post.example"],
  ["www.gov.uk", "www.gov.uk"],
  ["https://*.post.example/*", "post.example"],
  [".post.example", "post.example"],
  ["[2001:0DB8:0:0:0:0:0:1]:8443", "[2001:db8::1]"],
  ["10.0.0.1", "10.0.0.1"],
  ["https://evil.example/@post.example", "evil.example"],
  ["https://evil.example\\@post.example", "evil.example"],
  ["https://post.example:pw@evil.example", "evil.example"],
] as const

export const INVALID_WEBSITES = [
  "",
  "my bank",
  "ann@post.example",
  "ftp://post.example",
  "a..example",
  "po\u200dst.example",
  "a\u05d0.example",
  "0x7f.1",
  "https://",
]

/** Pairs of a saved website and a requesting host. */
export const MATCHING_HOSTS = [
  ["post.example", "post.example"],
  ["post.example", "eu.id.post.example"],
  ["ann.netlify.app", "www.ann.netlify.app"],
  ["10.0.0.1", "10.0.0.1"],
] as const

export const NON_MATCHING_HOSTS = [
  ["post.example", "compost.example"],
  ["post.example", "post.example.evil.example"],
  ["id.post.example", "post.example"],
  ["netlify.app", "ann.netlify.app"],
  ["amazonaws.com", "bucket.s3.amazonaws.com"],
  ["0.0.1", "10.0.0.1"],
] as const
