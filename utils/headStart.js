// A phone has its texts in the bundle, and nothing to ask for early: see headStart.web.js.
