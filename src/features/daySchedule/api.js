import { createPagedQueryHook } from '../../shared/api/pagination';

export const useDaySchedulePages = createPagedQueryHook('listDaySchedule', {
  providesTags: ['reservations'],
});
