// Every string is `[Korean, English]`, with the English singular third where a count needs one.
import account from './account';
import chat from './chat';
import common from './common';
import hiring from './hiring';
import posting from './posting';
import refusals from './refusals';

export const stringFiles = [common, refusals, posting, hiring, chat, account];

export const strings = Object.assign({}, ...stringFiles);
