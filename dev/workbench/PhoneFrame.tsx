import { useEffect } from 'react';

import { server } from './server';
import { connectPhone, useWorkbenchStore } from './workbench-store';
import { createPhonePath } from '../phone/launch-options';

export function PhoneFrame() {
  const { platform, screenSize, colorScheme, fontScale, keyboard, isErasing, launchCount, phone } =
    useWorkbenchStore();

  useEffect(() => {
    phone?.setFontScale(Number(fontScale));
    phone?.setKeyboardEnabled(keyboard === 'onScreen');
  }, [phone, fontScale, keyboard]);

  return (
    <div className="phone-frame" data-size={screenSize}>
      {!isErasing && (
        <iframe
          key={launchCount}
          title="Phone"
          src={createPhonePath({ platform, apiUrl: server.apiUrl })}
          style={{ colorScheme }}
          onLoad={(event) => connectPhone(event.currentTarget)}
        />
      )}
    </div>
  );
}
