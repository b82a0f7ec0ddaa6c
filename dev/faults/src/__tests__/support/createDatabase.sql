create database ritumitra;
create user ritumitra@'127.0.0.1' identified by 'fault-tests';
grant all on ritumitra.* to ritumitra@'127.0.0.1';
