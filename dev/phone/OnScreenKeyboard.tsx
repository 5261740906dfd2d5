import { useKeyboardHeight } from './keyboard-store';

const KEY_ROWS = [[...'qwertyuiop'], [...'asdfghjkl'], [...'zxcvbnm'], ['123', 'space', 'return']];

/** Covers what a phone's keyboard would. Its keys are only a picture. */
export function OnScreenKeyboard() {
  const height = useKeyboardHeight();
  if (height === 0) return null;
  return (
    <div aria-hidden className="keyboard" style={{ height }}>
      {KEY_ROWS.map((keys) => (
        <div key={keys.join()}>
          {keys.map((key) => (
            <kbd key={key} data-key={key} />
          ))}
        </div>
      ))}
    </div>
  );
}
