import { useMutation } from '@tanstack/react-query';

/** Disabled while `onClick` is pending. Shows its error if it fails. */
export function ActionButton({ label, onClick }: { label: string; onClick: () => unknown }) {
  const action = useMutation({ mutationFn: async () => onClick() });

  return (
    <>
      <button disabled={action.isPending} onClick={() => action.mutate()}>
        {label}
      </button>
      {action.error && <p role="alert">{action.error.message}</p>}
    </>
  );
}
