import { SimulatedPhone } from './SimulatedPhone';
import { createStraightShape } from './syntheticRoutes';

export const ROUTE = createStraightShape(9000);

export function listRecordedRoutes({ stores }: SimulatedPhone) {
  return stores.routes.getState().summaries.filter(({ kind }) => kind === 'recorded');
}

export function listSessionKeys({ services }: SimulatedPhone): string[] {
  const keys = [...services.files.entries.keys(), ...services.storage.entries.keys()];
  return keys.filter((key) => key.startsWith('session'));
}

export async function walk1Km(): Promise<SimulatedPhone> {
  const phone = await SimulatedPhone.startHike(ROUTE);
  await phone.walkTo(1000);
  return phone;
}
