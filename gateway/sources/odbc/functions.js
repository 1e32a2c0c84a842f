// The SQL functions that a query may call by default. Each only computes a value from its
// arguments or the clock.

const FUNCTIONS_BY_KIND = {
  aggregate: `avg bool_and bool_or count count_big max min stddev stddev_pop stddev_samp stdev sum
    total var_pop var_samp variance`,
  window: 'dense_rank first_value lag last_value lead rank row_number',
  numeric: 'abs ceil ceiling exp floor ln log log10 mod power round sign sqrt trunc',
  conditional: 'coalesce greatest if ifnull iif isnull least nullif',
  text: `char_length concat concat_ws left len length lower ltrim replace right rtrim substr
    substring to_char trim upper`,
  time: `age curdate current_date current_time current_timestamp date date_add date_format date_part
    date_sub date_trunc dateadd datediff datepart datetime day getdate getutcdate hour julianday
    minute month now strftime sysdatetime time timestampdiff unixepoch utc_timestamp year`,
  // The parser reports these operators as function calls.
  operator: 'all any cast convert exists not some',
};

export const HARMLESS_FUNCTIONS = Object.values(FUNCTIONS_BY_KIND).flatMap((names) =>
  names.split(/\s+/),
);
