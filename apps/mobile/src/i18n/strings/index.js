// Every string is `[Korean, English]`, with the English singular third where a count needs one.
import account from './account';
import chat from './chat';
import common from './common';
import help from './help';
import hiring from './hiring';
import posting from './posting';
import refusals from './refusals';
import signIn from './signIn';
import trust from './trust';

export const stringFiles = [common, refusals, posting, hiring, chat, signIn, account, trust, help];

export const strings = Object.assign({}, ...stringFiles);
