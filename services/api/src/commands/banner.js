import { isIPv6 } from 'node:net';
import { networkInterfaces } from 'node:os';
import { formatPhone } from '@ilson/domain';
import { DEMO_ACCOUNTS } from '../demo/cast.js';

const EVERY_INTERFACE = ['0.0.0.0', '::'];

function addresses({ host, port }) {
  const hosts = EVERY_INTERFACE.includes(host)
    ? Object.values(networkInterfaces())
        .flat()
        .filter(({ family }) => family === 'IPv4')
        .map(({ address }) => address)
    : [host];
  return hosts.map((name) => `http://${isIPv6(name) ? `[${name}]` : name}:${port}`).join(' and ');
}

const accountLine = ({ phone, role, about }) =>
  `  ${formatPhone(phone)}  ${role.padEnd(8)}  ${about.en}`;

const demoLines = ({ dataDir, localOnly }) => [
  '',
  'Tap a sample account on the sign-in screen, or use any mobile number with the code 000000.',
  ...DEMO_ACCOUNTS.map(accountLine),
  '',
  'To be two people at once, open the address again in a private window and sign in as another.',
  `What you do is kept in ${dataDir}. Stop the demo and delete that folder to start afresh.`,
  ...(localOnly
    ? []
    : ['', 'WARNING: anyone on this network can reach the demo and sign in to any account in it.']),
];

const NO_GATEWAY =
  'SMS_GATEWAY_URL is not set, so the code 000000 signs anyone in and only this computer can connect.';

/** What the person who started the server needs to know. */
export function banner(settings) {
  const headline = `${settings.demo ? "Ilson's demo" : 'Ilson'} is running at ${addresses(settings)}`;
  if (settings.demo) return ['', headline, ...demoLines(settings), ''].join('\n');
  return settings.sms ? headline : `${headline}\n${NO_GATEWAY}`;
}
