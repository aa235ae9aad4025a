import { screen } from '@testing-library/react-native';
import { CalendarFeedScreen } from '../../src/screens/reservations/CalendarFeedScreen';
import { pressControl, renderScreen } from '../support/renderScreen';

describe('CalendarFeedScreen', () => {
  const url = 'https://office.example.com/calendar.ics?token=secret';
  const renderFeed = () =>
    renderScreen(CalendarFeedScreen, { responses: { 'GET /me/calendar-feed': { url } } });

  it('subscribes with a webcal address', async () => {
    const { services } = await renderFeed();

    await pressControl('Add to my calendar');

    expect(services.links.openUrl).toHaveBeenCalledWith(
      'webcal://office.example.com/calendar.ics?token=secret',
    );
  });

  it('names the consequence before revoking the link', async () => {
    const { server } = await renderFeed();

    await pressControl('Revoke link');

    expect(screen.getByText(/Calendars that use it stop updating/)).toBeVisible();
    expect(server.getRequests('DELETE /me/calendar-feed')).toEqual([]);
  });
});
