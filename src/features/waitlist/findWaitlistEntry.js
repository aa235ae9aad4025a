/** Returns the entry of `entries` that covers the taken `slot` of `room`. */
export function findWaitlistEntry(entries, { room, slot }) {
  if (slot.state !== 'taken') return undefined;
  return entries.find(
    ({ roomId, start, end }) => roomId === room.id && start <= slot.start && slot.start < end,
  );
}
