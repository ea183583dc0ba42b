import { z } from 'zod';

// zod otherwise tries `new Function`, which the web app's content security policy reports.
z.config({ jitless: true });
