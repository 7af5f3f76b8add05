Feature: Quick collect

  Scenario: An admin collects from every pending flat at once
    Given 3 flats are pending
    When the admin quick-collects all 3 by cash
    Then all 3 show paid
    And 3 audit entries exist
