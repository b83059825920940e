// Bytes sent to a closed port are freed at once. Left to the collector, they cost a thread 70 MB.
const { port1: closedPort } = new MessageChannel();
closedPort.close();
export const free = ({ buffer }) => closedPort.postMessage(null, [buffer]);
