import { camera } from './camera';
import { common } from './common';
import { launch } from './launch';
import { meet } from './meet';
import { projects } from './projects';
import { report } from './report';
import { results } from './results';
import { review } from './review';
import { settings } from './settings';
import { setup } from './setup';

export const en = { camera, common, launch, meet, projects, report, results, review, settings, setup };

/** Every other language has this type, so a missing key fails the type check. */
export type Messages = typeof en;
