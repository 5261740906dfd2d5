import DOMPurify from 'dompurify';

/** Keeps formatting and embedded pictures. Nothing in the result runs, loads or navigates. */
export function sanitizeHtml(html: string): DocumentFragment {
  const fragment = DOMPurify.sanitize(html, {
    USE_PROFILES: { html: true },
    FORBID_TAGS: [
      'audio',
      'button',
      'form',
      'select',
      'source',
      'style',
      'textarea',
      'track',
      'video',
    ],
    FORBID_ATTR: ['background', 'href', 'srcset', 'style'],
    RETURN_DOM_FRAGMENT: true,
  });
  if (!fragment) return new DocumentFragment();
  fragment
    .querySelectorAll('[src]:not([src^="data:"])')
    .forEach((element) => element.replaceWith(element.getAttribute('alt') ?? ''));
  fragment.querySelectorAll('input:not([type="checkbox"])').forEach((input) => input.remove());
  return fragment;
}
