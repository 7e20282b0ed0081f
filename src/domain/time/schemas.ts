import { z } from 'zod';

export const instantSchema = z.iso.datetime();
export const dateSchema = z.iso.date();
