const APACHE_MODULES = [
  'mpm_event',
  'authn_core',
  'authn_file',
  'authz_core',
  'authz_user',
  'auth_basic',
  'dav',
  'dav_fs',
  'dir',
  'deflate',
];

export interface ServerEnvironment {
  port: number;
  /** Temporary. It holds `htpasswd` and the directories `data` and `run`. */
  directory: string;
  configPath: string;
}

export interface ServerDefinition {
  name: string;
  buildConfig(environment: ServerEnvironment): string;
  buildCommand(environment: ServerEnvironment): string[];
}

function defineApache(name: string, extraDirective = ''): ServerDefinition {
  return {
    name,
    buildCommand: ({ configPath }) => ['apache2', '-f', configPath, '-DFOREGROUND'],
    // User and Group take effect only under root.
    buildConfig: ({ port, directory }) => `
      ${APACHE_MODULES.map((module) => `LoadModule ${module}_module /usr/lib/apache2/modules/mod_${module}.so`).join('\n')}
      ServerRoot "${directory}/run"
      DefaultRuntimeDir "${directory}/run"
      ServerName 127.0.0.1
      Listen 127.0.0.1:${port}
      User nobody
      Group nogroup
      PidFile server.pid
      ErrorLog error.log
      DavLockDB locks
      DocumentRoot "${directory}/data"
      <Directory "${directory}/data">
        Dav On
        AuthType Basic
        AuthName test
        AuthUserFile "${directory}/htpasswd"
        Require valid-user
        ${extraDirective}
      </Directory>`,
  };
}

const NGINX: ServerDefinition = {
  name: 'nginx',
  buildCommand: ({ directory, configPath }) => [
    'nginx',
    '-p',
    `${directory}/run`,
    '-c',
    configPath,
    '-e',
    'stderr',
  ],
  buildConfig: ({ port, directory }) => `
    load_module /usr/lib/nginx/modules/ngx_http_dav_ext_module.so;
    daemon off;
    pid server.pid;
    events {}
    http {
      access_log off;
      client_body_temp_path body;
      proxy_temp_path proxy;
      fastcgi_temp_path fastcgi;
      uwsgi_temp_path uwsgi;
      scgi_temp_path scgi;
      server {
        listen 127.0.0.1:${port};
        root "${directory}/data";
        dav_methods PUT DELETE MKCOL;
        dav_ext_methods PROPFIND OPTIONS;
        auth_basic test;
        auth_basic_user_file "${directory}/htpasswd";
      }
    }`,
};

const LIGHTTPD: ServerDefinition = {
  name: 'lighttpd',
  buildCommand: ({ configPath }) => ['lighttpd', '-D', '-f', configPath],
  buildConfig: ({ port, directory }) => `
    server.modules = ("mod_auth", "mod_authn_file", "mod_webdav")
    server.bind = "127.0.0.1"
    server.port = ${port}
    server.document-root = "${directory}/data"
    server.upload-dirs = ("${directory}/run")
    mimetype.assign = (".json" => "application/json", ".jpg" => "image/jpeg")
    webdav.activate = "enable"
    auth.backend = "htpasswd"
    auth.backend.htpasswd.userfile = "${directory}/htpasswd"
    auth.require = ("/" => ("method" => "basic", "realm" => "test", "require" => "valid-user"))`,
};

const RCLONE: ServerDefinition = {
  name: 'rclone',
  buildCommand: ({ port, directory, configPath }) => [
    'rclone',
    'serve',
    'webdav',
    `${directory}/data`,
    `--addr=127.0.0.1:${port}`,
    `--htpasswd=${directory}/htpasswd`,
    `--cache-dir=${directory}/run`,
    `--config=${configPath}`,
  ],
  buildConfig: () => '',
};

export const SERVER_DEFINITIONS = [
  defineApache('Apache'),
  defineApache('Apache with mod_deflate', 'SetOutputFilter DEFLATE'),
  NGINX,
  LIGHTTPD,
  RCLONE,
];
