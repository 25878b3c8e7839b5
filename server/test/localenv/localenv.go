// Package localenv locates the developer's PostgreSQL and Redis for the dev server, the tests and the benchmarks.
package localenv

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/redis/go-redis/v9"
)

const (
	unknownDatabaseCode = "3D000"
	connectTimeout      = 15 * time.Second
)

func GetDatabaseURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), "postgres://postgres:postgres@localhost:5432/wardline_dev")
}

func GetRedisURL() string {
	return cmp.Or(os.Getenv("REDIS_URL"), "redis://localhost:6379")
}

// CheckRedis returns a one-line error that names REDIS_URL when Redis does not respond.
func CheckRedis() error {
	options, err := redis.ParseURL(GetRedisURL())
	if err == nil {
		client := redis.NewClient(options)
		defer client.Close()
		err = client.Ping(context.Background()).Err()
	}
	if err != nil {
		return fmt.Errorf("cannot reach Redis; start it or set REDIS_URL (%w)", err)
	}
	return nil
}

// CheckPostgreSQL returns a one-line error that names DATABASE_URL when PostgreSQL does not respond.
func CheckPostgreSQL() error { return executeStatement(context.Background(), "SELECT 1") }

// EnsureDatabase creates the database that DATABASE_URL names, unless it exists.
func EnsureDatabase(ctx context.Context) error {
	connection, err := openConnection(ctx, GetDatabaseURL())
	if err == nil {
		return connection.Close(ctx)
	}
	serverError, isServerError := errors.AsType[*pgconn.PgError](err)
	connectError, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	if !isServerError || !isConnectError || serverError.Code != unknownDatabaseCode {
		return describeConnectionError(err)
	}
	return executeStatement(ctx, "CREATE DATABASE "+pgx.Identifier{connectError.Config.Database}.Sanitize())
}

// ScratchDatabase is a database with a random name on the server of DATABASE_URL.
type ScratchDatabase struct {
	Name string
	URL  string
}

func CreateScratchDatabase(ctx context.Context) (ScratchDatabase, error) {
	return CopyDatabase(ctx, "template1")
}

// CopyDatabase fails while the source database has a connection.
func CopyDatabase(ctx context.Context, sourceName string) (ScratchDatabase, error) {
	name := "wardline_test_" + strings.ToLower(rand.Text())
	databaseURL, err := buildDatabaseURL(name)
	if err != nil {
		return ScratchDatabase{}, err
	}
	return ScratchDatabase{Name: name, URL: databaseURL}, executeStatement(ctx, "CREATE DATABASE "+name+" TEMPLATE "+sourceName)
}

// Drop removes the database and its job queues.
func (d ScratchDatabase) Drop() error {
	ctx := context.Background()
	return errors.Join(executeStatement(ctx, "DROP DATABASE "+d.Name+" WITH (FORCE)"), d.DeleteQueues(ctx))
}

// DeleteQueues removes the Redis keys of this database's job queues, and no others.
func (d ScratchDatabase) DeleteQueues(ctx context.Context) error {
	options, err := redis.ParseURL(GetRedisURL())
	if err != nil {
		return err
	}
	client := redis.NewClient(options)
	defer client.Close()
	// asynq's DeleteQueue would leave the queue's statistics behind.
	keys, err := client.Keys(ctx, "asynq:{"+d.Name+":*").Result()
	if err != nil || len(keys) == 0 {
		return err
	}
	return errors.Join(client.Del(ctx, keys...).Err(), client.SRem(ctx, "asynq:queues", d.Name+":push", d.Name+":mail").Err())
}

func buildDatabaseURL(databaseName string) (string, error) {
	databaseURL, err := url.Parse(GetDatabaseURL())
	if err != nil {
		return "", errors.New("DATABASE_URL is not a URL")
	}
	databaseURL.Path = "/" + databaseName
	return databaseURL.String(), nil
}

// executeStatement runs the statement in the server's maintenance database.
func executeStatement(ctx context.Context, statement string) error {
	maintenanceURL, err := buildDatabaseURL("postgres")
	if err != nil {
		return err
	}
	connection, err := openConnection(ctx, maintenanceURL)
	if err != nil {
		return describeConnectionError(err)
	}
	_, err = connection.Exec(ctx, statement)
	return errors.Join(err, connection.Close(ctx))
}

func openConnection(ctx context.Context, databaseURL string) (*pgx.Conn, error) {
	ctx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	return pgx.Connect(ctx, databaseURL)
}

func describeConnectionError(err error) error {
	singleLineCause := strings.Join(strings.Fields(err.Error()), " ")
	return fmt.Errorf("cannot reach PostgreSQL; start it or set DATABASE_URL (%s)", singleLineCause)
}
