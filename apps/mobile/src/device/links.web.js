export const pendingLink = () => window.location.href;

export const forgetLink = () => window.history.replaceState(null, '', '/app/');
