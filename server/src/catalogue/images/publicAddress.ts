import { BlockList, isIPv6 } from 'node:net';

/** The ranges of the IANA special-purpose registries that are not globally reachable. */
const RESERVED_IPV4_RANGES = [
  '0.0.0.0/8',
  '10.0.0.0/8',
  '100.64.0.0/10',
  '127.0.0.0/8',
  '169.254.0.0/16',
  '172.16.0.0/12',
  '192.0.0.0/24',
  '192.0.2.0/24',
  '192.88.99.0/24',
  '192.168.0.0/16',
  '198.18.0.0/15',
  '198.51.100.0/24',
  '203.0.113.0/24',
  '224.0.0.0/3',
];
/** Within global unicast: protocol assignments, documentation, and 6to4, which embeds IPv4. */
const RESERVED_IPV6_RANGES = ['2001::/23', '2001:db8::/32', '2002::/16', '3fff::/20'];
const GLOBAL_UNICAST_IPV6_RANGE = '2000::/3';

function createBlockList(ranges: string[]): BlockList {
  const blockList = new BlockList();
  for (const range of ranges) {
    const [network = '', prefixLength] = range.split('/');
    blockList.addSubnet(network, Number(prefixLength), isIPv6(network) ? 'ipv6' : 'ipv4');
  }
  return blockList;
}

const reservedAddresses = createBlockList([...RESERVED_IPV4_RANGES, ...RESERVED_IPV6_RANGES]);
const globalUnicastAddresses = createBlockList([GLOBAL_UNICAST_IPV6_RANGE]);

/** Returns whether the IP `address` is on the public internet. */
export function isPublicAddress(address: string): boolean {
  if (!isIPv6(address)) return !reservedAddresses.check(address, 'ipv4');
  return globalUnicastAddresses.check(address, 'ipv6') && !reservedAddresses.check(address, 'ipv6');
}
