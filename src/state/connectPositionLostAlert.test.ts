import { flushPromises } from '@test/hikes/launchStores';
import { SimulatedPhone } from '@test/hikes/SimulatedPhone';
import { createStraightShape } from '@test/hikes/syntheticRoutes';

let phone: SimulatedPhone;

async function setForeground(isForeground: boolean): Promise<void> {
  phone.services.system.isForeground.setValue(isForeground);
  await flushPromises();
}

async function waitWithoutFixes(durationMin: number): Promise<void> {
  await flushPromises();
  phone.wait(durationMin * 60);
}

function countAlerts(): number {
  return phone.getNotificationTitles('position-lost').length;
}

beforeEach(async () => {
  phone = await SimulatedPhone.startHike(createStraightShape(2000));
  await setForeground(false);
});

describe('the lost-position alert', () => {
  it('arrives after 10 minutes without a fix', async () => {
    await phone.walkTo(200);

    await waitWithoutFixes(10);

    expect(countAlerts()).toBe(1);
  });

  it('stays quiet while fixes arrive', async () => {
    await phone.walkTo(1000, 4);

    expect(countAlerts()).toBe(0);
  });

  it('waits longer for a hiker who has stopped', async () => {
    await phone.walkTo(200);
    await phone.stand(300);

    await waitWithoutFixes(45);

    expect(countAlerts()).toBe(0);
  });

  it('stays quiet in the foreground', async () => {
    await setForeground(true);

    await waitWithoutFixes(10);

    expect(countAlerts()).toBe(0);
  });

  it('is cancelled when the session ends', async () => {
    await phone.state.stopSession();

    await waitWithoutFixes(10);

    expect(countAlerts()).toBe(0);
  });
});
