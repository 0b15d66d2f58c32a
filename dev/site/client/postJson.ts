/** Throws unless the response has a success status. */
export async function postJson(path: string, body: object = {}): Promise<Response> {
  const response = await fetch(path, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify(body),
  })
  if (!response.ok) throw new Error(`POST ${path} returned status ${response.status}`)
  return response
}
