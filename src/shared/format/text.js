/** Joins the non-empty `parts` with a middle dot, which never starts a line. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join('\u00a0· ');
}

export function getFirstName(name) {
  return name.split(/\s+/)[0];
}

export function getInitials(name) {
  const initials = name.split(/\s+/).map(([firstCharacter]) => firstCharacter);
  return (initials.length > 1 ? initials[0] + initials.at(-1) : initials[0]).toUpperCase();
}

export function joinLines(...lines) {
  return lines.filter(Boolean).join('\n');
}
