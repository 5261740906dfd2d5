import type { Phone } from '../../phone/launch-phone';
import { ActionButton } from '../ActionButton';
import { Section } from '../Section';

const IMPORT_CAPTURED_AT = Date.UTC(2009, 6, 18, 15);

export function CameraSection({ phone: { cameraRoll } }: { phone: Phone }) {
  return (
    <Section title="Camera">
      <ActionButton label="Take a photo" onClick={() => cameraRoll.takePhoto()} />
      <ActionButton
        label="Import one from 2009"
        onClick={() => cameraRoll.takePhoto({ capturedAt: IMPORT_CAPTURED_AT })}
      />
      <ActionButton
        label="Add an unreadable one"
        onClick={() => cameraRoll.takePhoto({ readBehavior: 'unreadable' })}
      />
      <ActionButton label="Add 5,000 photos" onClick={() => cameraRoll.addLargeLibrary()} />
    </Section>
  );
}
