package harness

import (
	"cmp"
	"flag"
	"fmt"
	"os"
	"strconv"

	"wardline/server/test/localenv"

	"github.com/redis/go-redis/v9/logging"
)

// PrepareTests is called by TestMain. It exits with one line when PostgreSQL or Redis is unreachable.
// It also lowers -parallel to maxParallelCount, so that on any number of cores
// all packages together stay below PostgreSQL's default limit of 100 connections.
func PrepareTests(maxParallelCount int) {
	logging.Disable()
	if err := cmp.Or(localenv.CheckPostgreSQL(), localenv.CheckRedis(), limitParallelism(maxParallelCount)); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func limitParallelism(maxParallelCount int) error {
	flag.Parse()
	parallelFlag := flag.Lookup("test.parallel").Value.(flag.Getter)
	return parallelFlag.Set(strconv.Itoa(min(parallelFlag.Get().(int), maxParallelCount)))
}
