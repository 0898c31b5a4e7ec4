scope: employee-communication
name: ${SITE_NAME}

restapi:
  listen: ${SITE_ADDRESS}:8008
  connect_address: ${SITE_ADDRESS}:8008
  certfile: ${CONFIG_FOLDER}/site.crt
  keyfile: ${CONFIG_FOLDER}/site.key
  cafile: ${CONFIG_FOLDER}/ca.crt
  verify_client: required

ctl:
  certfile: ${CONFIG_FOLDER}/site.crt
  keyfile: ${CONFIG_FOLDER}/site.key
  cacert: ${CONFIG_FOLDER}/ca.crt

etcd3:
  hosts: ${SITE_A}:2379,${SITE_B}:2379,${SITE_C}:2379
  protocol: https
  cacert: ${CONFIG_FOLDER}/ca.crt
  cert: ${CONFIG_FOLDER}/site.crt
  key: ${CONFIG_FOLDER}/site.key

bootstrap:
  initdb: [encoding: UTF8, locale: C.UTF-8, data-checksums]
  post_init: ${CONFIG_FOLDER}/create-databases.sh
  dcs:
    ttl: 20
    loop_wait: 2
    retry_timeout: 8
    # A commit is acknowledged only once a second site has it, and only that site can take over.
    synchronous_mode: true
    synchronous_mode_strict: true
    synchronous_node_count: 1
    postgresql:
      use_pg_rewind: true
      parameters:
        max_connections: 200
        # A site that stays away must not fill the primary's disk.
        max_slot_wal_keep_size: 10GB

postgresql:
  listen: ${SITE_ADDRESS}:5432
  connect_address: ${SITE_ADDRESS}:5432
  bin_dir: ${POSTGRES_PROGRAMS}
  data_dir: ${DATA_FOLDER}/database/data
  pgpass: ${DATA_FOLDER}/database/pgpass
  basebackup: { checkpoint: fast }
  authentication:
    superuser: { username: postgres, sslmode: verify-full, sslrootcert: '${CONFIG_FOLDER}/ca.crt' }
    replication: { username: replicator, sslmode: verify-full, sslrootcert: '${CONFIG_FOLDER}/ca.crt' }
  pg_hba:
    - local all postgres peer
    - hostssl all all all scram-sha-256
    - hostssl replication replicator all scram-sha-256
  parameters:
    unix_socket_directories: ${DATA_FOLDER}/database
    ssl: 'on'
    ssl_cert_file: ${CONFIG_FOLDER}/site.crt
    ssl_key_file: ${CONFIG_FOLDER}/site.key
    # An error's details would quote the row, and so a message.
    log_error_verbosity: terse

watchdog:
  mode: 'off'
