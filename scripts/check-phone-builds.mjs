throw new Error('The phone builds are not checked yet.');
