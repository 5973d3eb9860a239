/** Keeps a response whose URL holds a token out of caches, search engines and other sites' logs. */
export async function protectPrivateLink(honoContext, next) {
  await next();
  honoContext.header('Cache-Control', 'no-store');
  honoContext.header('Referrer-Policy', 'no-referrer');
  honoContext.header('X-Robots-Tag', 'noindex, nofollow');
}
