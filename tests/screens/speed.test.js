import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { CheckInHistoryScreen } from '../../src/screens/checkins/CheckInHistoryScreen';
import { CheckInScreen } from '../../src/screens/checkins/CheckInScreen';
import { HomeScreen } from '../../src/screens/home/HomeScreen';
import { api } from '../../src/shared/api';
import { MAX_REFETCHED_PAGE_COUNT } from '../../src/shared/api/pagination';
import * as textModule from '../../src/shared/ui/display/Text';
import { buildPage } from '../factories/account';
import { buildCheckInStatus, buildClosedSession, buildOpenSession } from '../factories/checkins';
import { buildHome } from '../factories/home';
import { renderScreen, settleRequests } from '../support/renderScreen';
import { advanceTime } from '../support/time';

describe('Home', () => {
  const responses = {
    'GET /me/home': buildHome({ hours: { remainingMinutes: 750, isLow: false } }),
  };

  it('needs one request for its content', async () => {
    const { server } = await renderScreen(HomeScreen, { responses });

    expect(screen.getByText('12 h 30')).toBeVisible();
    expect(server.getRequestedRoutes()).toEqual(['GET /me/home']);
  });

  it('draws from the stored cache after a restart, before the network answers', async () => {
    const { services } = await renderScreen(HomeScreen, { responses });
    await advanceTime(1000);
    screen.unmount();

    const { server } = await renderScreen(HomeScreen, {
      responses: { 'GET /me/home': () => new Promise(() => {}) },
      services: { cacheStorage: services.cacheStorage },
    });

    expect(screen.getByText('12 h 30')).toBeVisible();
    expect(server.getRequestedRoutes()).toEqual(['GET /me/home']);
  });
});

describe('the session timer', () => {
  afterEach(() => jest.mocked(textModule.Text).mockRestore());

  it('is the only text that a tick re-renders', async () => {
    const textSpy = jest.spyOn(textModule, 'Text');
    await renderScreen(CheckInScreen, {
      responses: { 'GET /sessions/current': buildCheckInStatus({ session: buildOpenSession() }) },
    });
    textSpy.mockClear();

    await advanceTime(3400);

    expect(screen.getByRole('timer')).toHaveTextContent('1:07:03');
    expect(new Set(textSpy.mock.calls.map(([props]) => props.role))).toEqual(new Set(['timer']));
  });
});

describe('a history of 5,000 rows', () => {
  const ROW_COUNT = 5000;
  const PAGE_SIZE = 100;
  const PAGE_COUNT = ROW_COUNT / PAGE_SIZE;
  const MAX_MOUNTED_ROW_COUNT = 40;

  /** A row's price in cents is its position in the history. */
  function respondWithPage({ params }) {
    const offset = Number(params.cursor ?? 0);
    const items = Array.from({ length: PAGE_SIZE }, (_, index) =>
      buildClosedSession({ id: `session-${offset + index}`, priceCents: offset + index + 1 }),
    );
    const nextOffset = offset + PAGE_SIZE;
    return [200, buildPage(items, { nextCursor: nextOffset < ROW_COUNT ? `${nextOffset}` : null })];
  }

  async function renderScrolledHistory(scrolledPageCount) {
    const result = await renderScreen(CheckInHistoryScreen, {
      responses: { 'GET /sessions': respondWithPage },
    });
    for (let pageCount = 1; pageCount <= scrolledPageCount; pageCount += 1) {
      const contentHeight = pageCount * PAGE_SIZE * 60;
      fireEvent.scroll(screen.UNSAFE_getByType(ScrollView), {
        nativeEvent: { contentOffset: { x: 0, y: contentHeight - 844 } },
      });
      await settleRequests();
    }
    return result;
  }

  it('scrolls to its last row with one request a page and few rows mounted', async () => {
    const { server } = await renderScrolledHistory(PAGE_COUNT);

    expect(screen.getByText(/R\$\s50,00/)).toBeOnTheScreen();
    expect(server.getRequests('GET /sessions')).toHaveLength(PAGE_COUNT);
    expect(screen.getAllByText('08:34–09:41').length).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
  });

  it('reloads a bounded number of pages after deep scrolling', async () => {
    const { server, store } = await renderScrolledHistory(MAX_REFETCHED_PAGE_COUNT + 2);
    const requestCount = server.getRequests('GET /sessions').length;

    await act(async () => store.dispatch(api.util.invalidateTags(['sessions'])));
    await settleRequests();

    const reloadedPages = server.getRequests('GET /sessions').slice(requestCount);
    expect(reloadedPages).toHaveLength(MAX_REFETCHED_PAGE_COUNT);
  });
});
