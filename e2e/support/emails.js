const { expect } = require('@playwright/test');

/** Waits for the first e-mail, which is sent after its request is answered, and returns its link. */
async function findEmailedLink(server) {
  const listEmails = async () => (await server.client.get('/dev/emails')).items;
  await expect.poll(listEmails).not.toHaveLength(0);
  return (await listEmails()).at(-1).body.match(/http\S+/)[0];
}

module.exports = { findEmailedLink };
