export const linkProps = (href) => ({
  href,
  hrefAttrs: href.startsWith('http') ? { target: '_blank', rel: 'noreferrer' } : undefined,
});

export const canShare = Boolean(navigator.share);

// Closing the sheet rejects, and is no failure.
export const shareText = (text) => navigator.share({ text }).catch(() => {});
