name: ${SITE_NAME}
data-dir: ${DATA_FOLDER}/etcd
listen-client-urls: https://${SITE_ADDRESS}:2379
advertise-client-urls: https://${SITE_ADDRESS}:2379
listen-peer-urls: https://${SITE_ADDRESS}:2380
initial-advertise-peer-urls: https://${SITE_ADDRESS}:2380
initial-cluster: a=https://${SITE_A}:2380,b=https://${SITE_B}:2380,c=https://${SITE_C}:2380
initial-cluster-token: employee-communication
initial-cluster-state: new
auto-compaction-mode: periodic
auto-compaction-retention: '1h'
# Patroni talks to etcd through this gateway.
enable-grpc-gateway: true

client-transport-security: &tls
  cert-file: ${CONFIG_FOLDER}/site.crt
  key-file: ${CONFIG_FOLDER}/site.key
  trusted-ca-file: ${CONFIG_FOLDER}/ca.crt
  client-cert-auth: true
peer-transport-security: *tls
