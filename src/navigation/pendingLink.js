/** Holds the latest link that was opened while signed out, until a sign-in takes it. */
export function createPendingLink() {
  let pendingPath = null;
  return {
    savePath(path) {
      pendingPath = path;
    },
    takePath() {
      const path = pendingPath;
      pendingPath = null;
      return path;
    },
  };
}
