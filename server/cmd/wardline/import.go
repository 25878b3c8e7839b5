package main

import (
	"errors"
	"fmt"
	"strings"

	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"wardline/server/internal/directory"
	"wardline/server/internal/directory/importfile"
	"wardline/server/internal/phone"
)

func newImportCommand() *cobra.Command {
	var options directory.ImportOptions
	var columnMappings []string
	command := &cobra.Command{
		Use:   "import FILE",
		Short: "Add and update hospitals from a CSV file in Wardline's or HIFLD's format",
		Example: `  wardline hospitals import Hospitals.csv
  wardline hospitals import state.csv --source ny --column source_id="Facility ID" --column name="Facility Name"`,
		Args: cobra.ExactArgs(1),
		RunE: withDatabase(func(command *cobra.Command, db *gorm.DB, args []string) (err error) {
			if options.HeaderByColumn, err = parseColumnMappings(columnMappings); err != nil {
				return err
			}
			return importHospitals(command, db, args[0], options)
		}),
	}
	flags := command.Flags()
	flags.StringArrayVar(&columnMappings, "column", nil, "read a column from another header, as `COLUMN=HEADER`; repeatable")
	flags.StringVar(&options.Encoding, "encoding", importfile.DefaultEncoding, "character encoding `NAME`, such as windows-1252")
	flags.StringVar(&options.PhoneRegion, "phone-region", phone.DefaultRegion, "two-letter `CODE` of the hospitals' country")
	flags.StringVar(&options.Source, "source", "", "store ids as `NAME`:ID, apart from those of other agencies")
	flags.BoolVar(&options.IsDryRun, "dry-run", false, "report the result without writing it")
	flags.BoolVar(&options.SkipInvalid, "skip-invalid", false, "import the valid rows of a file that has invalid ones")
	return command
}

func parseColumnMappings(mappings []string) (map[string]string, error) {
	headerByColumn := map[string]string{}
	for _, mapping := range mappings {
		column, header, _ := strings.Cut(mapping, "=")
		if header == "" {
			return nil, fmt.Errorf("--column (%q) does not have the form COLUMN=HEADER", mapping)
		}
		if _, isDuplicate := headerByColumn[column]; isDuplicate {
			return nil, fmt.Errorf("--column maps %q more than once", column)
		}
		headerByColumn[column] = header
	}
	return headerByColumn, nil
}

func importHospitals(command *cobra.Command, db *gorm.DB, path string, options directory.ImportOptions) error {
	service := directory.Service{DB: db}
	report, err := service.Import(command.Context(), path, options)
	for _, problem := range report.Problems {
		command.PrintErrln(problem)
	}
	switch {
	case errors.Is(err, directory.ErrInvalidRows):
		return fmt.Errorf("%w; correct them, or pass --skip-invalid to import the others", err)
	case err != nil:
		return err
	case options.IsDryRun:
		return printLine(command, "Dry run, nothing written: "+report.FormatCounts())
	default:
		return printLine(command, report.FormatCounts())
	}
}
