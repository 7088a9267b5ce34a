import { screen, waitFor } from '@testing-library/react-native';
import { buildWorkspace, WORKSPACE_PATH } from '../../../dev/testing/accountFixtures';
import { createFakeServices } from '../../../dev/testing/createFakeServices';
import { buildAction, buildPage, getDateFromToday } from '../../../dev/testing/draftListFixtures';
import { setSwitch } from '../../../dev/testing/formActions';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { ReminderSwitchRow } from '../../components/actions/ReminderSwitchRow';
import { syncActionReminders } from '../../services/actionReminders';
import { useActionReminders } from '../useActionReminders';

const DUE_DATE = getDateFromToday(5);
const ACTION_PAGE = buildPage(buildAction({ dueDate: DUE_DATE }));

function ReminderSettings() {
  useActionReminders();
  return <ReminderSwitchRow />;
}

const renderSettings = (services, routes) =>
  renderScreen(ReminderSettings, {
    services,
    routes: { [`GET ${WORKSPACE_PATH}/actions`]: ACTION_PAGE, ...routes },
  });

const getSwitch = () => screen.getByLabelText('Deadline reminders');

const listBodies = services =>
  services.notifications.getScheduledNotifications().map(({ body }) => body);

async function createOptedInServices() {
  const services = createFakeServices();
  await services.keyValueStore.setItem('preference/reminders/user-1', 'true');
  await syncActionReminders(services.notifications, [DUE_DATE]);
  return services;
}

test('opting in schedules reminders for all of the user’s workspaces', async () => {
  const { services } = await renderSettings(createFakeServices(), {
    'GET /workspaces': buildPage(buildWorkspace(), buildWorkspace({ id: 'workspace-2' })),
    'GET /workspaces/workspace-2/actions': ACTION_PAGE,
  });

  await setSwitch('Deadline reminders', true);

  await waitFor(() =>
    expect(listBodies(services)).toEqual([
      '2 actions are due tomorrow.',
      '2 actions are due today.',
    ]),
  );
});

test('a refused permission leaves reminders off and offers the settings', async () => {
  const { services } = await renderSettings(createFakeServices());
  services.notifications.requestPermission = async () => false;

  await setSwitch('Deadline reminders', true);

  await screen.findByRole('button', { name: 'Open settings' });
  expect(getSwitch()).toHaveProp('value', false);
});

test('opting out cancels the reminders', async () => {
  const { services } = await renderSettings(await createOptedInServices());

  await setSwitch('Deadline reminders', false);

  await waitFor(() => expect(listBodies(services)).toEqual([]));
});

test('an offline launch keeps the scheduled reminders', async () => {
  const services = await createOptedInServices();
  services.network.setOnline(false);

  await renderSettings(services);

  await waitFor(() => expect(getSwitch()).toHaveProp('value', true));
  expect(listBodies(services)).toHaveLength(2);
});
