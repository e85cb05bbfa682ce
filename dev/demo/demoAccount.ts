export const DEMO_ADDRESS = 'demo@marksheaf.test';

/** Also matches demo+anything@marksheaf.test, which gives each test a demo account of its own. */
export function isDemoAddress(address: string): boolean {
  return /^demo(\+[^@]+)?@marksheaf\.test$/.test(address);
}
