/** Names an entry of assets/siteIcons.json in the asset catalog, where a dot starts an extension. */
export function getSiteImageName({ domains }: { domains: string[] }): string {
  return `site-${domains[0]}`.replaceAll(".", "_")
}
