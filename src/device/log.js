const MOST_ENTRIES = 300;
const LONGEST_MESSAGE = 200;
const MOST_CAUSES = 3;
const STACK_FRAMES = 6;
const ENTRY_GAP = '\n\n';
const WRITE_DELAY = 1000;

const ADDRESS = /\b([a-z][\w+-]*:\/\/)(?:[^\s/]*@)?([^\s/?#]*)\S*/gi;
const QUERY = /\?\S+/g;
// Parsers quote the input that they stopped at.
const QUOTATION = /["“].*/s;

/**
 * Log: a small record of what went wrong, which stays on the device.
 * - `error(where, error)` records an error with its causes. Of an address, it keeps only the host.
 * - `caught(where, fallback)` makes a handler for `catch` that does that and returns `fallback`.
 * - `crash(error)` records an error that nothing caught, before the app can end.
 * - `read()` gives the record as text, oldest entry first.
 * `file` has `read()` and `write(text)`, which work at once.
 */
export function createLog({ clock, file }) {
  let entries = null;
  let cancelWrite = null;

  const load = () =>
    (entries ??= (unlessFailing(file.read) ?? '').split(ENTRY_GAP).filter(Boolean));

  function write() {
    cancelWrite?.();
    cancelWrite = null;
    unlessFailing(() => file.write(entries.join(ENTRY_GAP)));
  }

  function error(where, failure) {
    const words = ` ${redact(where)}\n${describe(failure, MOST_CAUSES)}`;
    // A failure that repeats keeps one entry, or it would crowd out the rest.
    const others = load().filter((entry) => !entry.endsWith(words));
    entries = [...others, new Date(clock.now()).toISOString() + words].slice(-MOST_ENTRIES);
    cancelWrite ??= clock.after(WRITE_DELAY, write);
  }

  return {
    error,
    caught: (where, fallback) => (failure) => {
      error(where, failure);
      return fallback;
    },
    crash(failure) {
      error('crash', failure);
      write();
    },
    read: () => load().join(ENTRY_GAP),
  };
}

function describe(failure, causesLeft) {
  const { name = 'Error', code, message = failure, stack = '', cause } = failure ?? {};
  // An AppError's message is for the listener, and may quote their files.
  const lines =
    name === 'AppError'
      ? [`${name}: ${code}`]
      : [`${name}: ${redact(`${message}`)}`, ...framesOf(stack, message)];
  if (cause && causesLeft > 0) lines.push(`caused by ${describe(cause, causesLeft - 1)}`);
  return lines.join('\n');
}

function framesOf(stack, message) {
  const frames = stack.replace(message, '').match(/^ +at .*/gm) ?? [];
  return frames.slice(0, STACK_FRAMES).map((frame) => frame.replace(/[^\s(]*\/|\?[^\s:]*/g, ''));
}

function redact(text) {
  const plain = text.replace(ADDRESS, '$1$2').replace(QUERY, '').replace(QUOTATION, '…');
  return plain.replace(/\s+/g, ' ').slice(0, LONGEST_MESSAGE);
}

function unlessFailing(access) {
  try {
    return access();
  } catch {
    // There is nowhere left to record this, and a full disk must not stop the app.
    return undefined;
  }
}
