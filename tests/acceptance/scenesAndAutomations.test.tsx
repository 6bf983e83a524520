import { fireEvent, screen } from '@testing-library/react-native';

import { LockState } from '@/domain/hap/enumValues';

import { buildBlind, buildHome, buildLight, buildLock, buildScene } from '../../dev/builders';
import { advanceTime, renderApp } from '../support/renderApp';
import { pressByRole } from '../support/screenActions';

test('acceptance check 6: a new scene locks the lock and closes the blind', async () => {
  const lock = buildLock('Door', {
    lockCurrentState: LockState.unsecured,
    lockTargetState: LockState.unsecured,
  });
  const blind = buildBlind('Blind', { currentPosition: 60, targetPosition: 60 });
  const homes = [buildHome({ rooms: { Hall: [lock, blind] } })];
  const { fakes } = await renderApp({ homes, url: '/scenes' });

  await pressByRole('button', 'New scene');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Night');
  await pressByRole('button', 'Add accessories');
  await pressByRole('checkbox', /^Door/);
  await pressByRole('checkbox', /^Blind/);
  await pressByRole('button', 'Done');
  await pressByRole('button', /^Door/);
  await pressByRole('radio', 'Locked');
  await pressByRole('button', 'Done');
  await pressByRole('button', /^Blind/);
  fireEvent(
    screen.getByTestId('slider-target', { includeHiddenElements: true }),
    'slidingComplete',
    0,
  );
  await pressByRole('button', 'Done');
  await pressByRole('button', 'Save scene');
  await pressByRole('button', 'Night, 2 accessories');
  await advanceTime(10_000);

  expect(fakes.homeGateway.getValue('door.lockMechanism.lockCurrentState')).toBe(LockState.secured);
  expect(fakes.homeGateway.getValue('blind.windowCovering.currentPosition')).toBe(0);
  expect(screen.getByRole('button', { name: 'Night, Active' })).toBeOnTheScreen();
});

test('acceptance check 6: a scene with an empty name is not saved', async () => {
  const homes = [buildHome({ rooms: { Hall: [buildLight('Lamp')] } })];
  const { fakes } = await renderApp({ homes, url: '/scenes/new?roomId=hall' });

  fireEvent.changeText(screen.getByLabelText('Name'), '');
  await pressByRole('button', 'Save scene');

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  expect(fakes.homeGateway.database.homes[0]?.scenes).toEqual([]);
});

test('acceptance check 7: a Monday and Friday automation shows its next run, and switches off', async () => {
  const scenes = [buildScene('Night', { 'lamp.lightbulb.on': false })];
  const { fakes } = await renderApp({
    homes: [buildHome({ rooms: { Hall: [buildLight('Lamp')] }, scenes })],
    url: '/scenes',
    now: new Date('2027-01-12T09:00'),
  });

  await pressByRole('radio', 'Automations');
  await pressByRole('button', 'New automation');
  fireEvent.changeText(screen.getByLabelText('Time'), '22:30');
  await pressByRole('radio', 'Chosen days');
  await pressByRole('checkbox', 'Monday');
  await pressByRole('checkbox', 'Friday');
  await pressByRole('button', 'Choose a scene');
  await pressByRole('radio', /^Night/);
  await pressByRole('button', 'Save automation');
  expect(
    screen.getByRole('button', {
      name: '22:30, Run Night, Monday, Friday, Next run: Friday, 22:30',
    }),
  ).toBeOnTheScreen();

  await pressByRole('switch', '22:30 · Run Night');
  expect(fakes.homeGateway.database.homes[0]?.automations).toMatchObject([
    { enabled: false, trigger: { schedule: { time: '22:30', days: [1, 5] } } },
  ]);
});
