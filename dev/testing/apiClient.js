/** Calls the API as one person. Each call resolves with `{ status, headers, body }`. */
export function createApiClient(url, token) {
  async function call(method, path, body, headers) {
    const isBytes = Buffer.isBuffer(body)
    const response = await fetch(`${url}${path}`, {
      method,
      headers: {
        'Content-Type': isBytes ? 'application/octet-stream' : 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
        ...headers
      },
      body: isBytes ? body : JSON.stringify(body)
    })

    const isJson = response.headers.get('Content-Type')?.includes('json')
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer())
    }
  }

  return {
    call,
    get: path => call('GET', path),
    post: (...details) => call('POST', ...details),
    put: (...details) => call('PUT', ...details),
    patch: (...details) => call('PATCH', ...details),
    delete: path => call('DELETE', path)
  }
}
