/** What has reached an address, once the jobs that are due have run. */
export async function inboxOf(server, address) {
  await server.runJobs();
  return server.messageSender.sentTo(address).map((email) => ({
    ...email,
    pageUrl: /Your page: (\S+)/.exec(email.text)[1],
    stopUrl: /Stop emails about this home: (\S+)/.exec(email.text)[1],
  }));
}
