package main

import (
	"context"
	"fmt"
	"os"

	"wardline/server/internal/directory"
)

// importDirectory adds the hospitals of the file that HOSPITAL_DIRECTORY names, if it is set.
func importDirectory(ctx context.Context, service *directory.Service) error {
	path := os.Getenv("HOSPITAL_DIRECTORY")
	if path == "" {
		return nil
	}
	report, err := service.Import(ctx, path, directory.ImportOptions{})
	for _, problem := range report.Problems {
		fmt.Fprintln(os.Stderr, problem)
	}
	if err != nil {
		return fmt.Errorf("import HOSPITAL_DIRECTORY (%s): %w", path, err)
	}
	fmt.Printf("Imported %s: %s\n", path, report.FormatCounts())
	return nil
}
