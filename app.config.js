// The site's addresses are relative, so that it works from any folder of a server.
module.exports = ({ config }) =>
  process.env.SITE
    ? { ...config, experiments: { ...config.experiments, baseUrl: "." } }
    : config;
