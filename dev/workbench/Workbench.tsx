import { QueryClient, QueryClientProvider } from '@tanstack/react-query';

import { PhoneFrame } from './PhoneFrame';
import { AccountSection } from './sections/AccountSection';
import { BackgroundSection } from './sections/BackgroundSection';
import { CameraSection } from './sections/CameraSection';
import { CleanupSection } from './sections/CleanupSection';
import { ConditionsSection } from './sections/ConditionsSection';
import { DeviceSection } from './sections/DeviceSection';
import { MailSection } from './sections/MailSection';
import { PermissionsSection } from './sections/PermissionsSection';
import { StoreSection } from './sections/StoreSection';
import { useWorkbenchStore } from './workbench-store';

const queryClient = new QueryClient();

export function Workbench() {
  const phone = useWorkbenchStore((state) => state.phone);

  return (
    <QueryClientProvider client={queryClient}>
      <main className="workbench">
        <PhoneFrame />
        <aside>
          <h1>Tuckaway preview</h1>
          <p className="note">The real app and server, on a simulated phone.</p>
          {phone && (
            <div className="sections">
              <AccountSection phone={phone} />
              <MailSection />
              <PermissionsSection phone={phone} />
              <CameraSection phone={phone} />
              <CleanupSection phone={phone} />
              <ConditionsSection phone={phone} />
              <BackgroundSection phone={phone} />
              {phone.adapters.billing && (
                <StoreSection phone={phone} billing={phone.adapters.billing} />
              )}
              <DeviceSection />
            </div>
          )}
        </aside>
      </main>
    </QueryClientProvider>
  );
}
