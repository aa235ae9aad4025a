const { create: createAxios } = require('axios');

/** Returns an axios client whose calls resolve with the response body. */
function createApiClient(baseURL, headers = {}) {
  const client = createAxios({
    baseURL,
    headers: { Connection: 'close', ...headers },
    proxy: false,
  });
  client.interceptors.response.use(
    (response) => response.data,
    ({ config, response, message }) => {
      throw new Error(
        `${config.method} ${config.url}: ${message} ${JSON.stringify(response?.data)}`,
      );
    },
  );
  return client;
}

module.exports = { createApiClient };
